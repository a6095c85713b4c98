// A phone's camera reads barcodes by itself; only the browser needs preparing.
export {};
