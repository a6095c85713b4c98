export const COAT = {
  fur: '#DDB583',
  limb: '#C79B66',
  belly: '#F8EBD5',
  marking: '#4A3426',
  pupil: '#1A1410',
  shine: '#FFFFFF',
  tongue: '#E58A7B',
};

export const STROKED = { fill: 'none', strokeLinecap: 'round' } as const;
