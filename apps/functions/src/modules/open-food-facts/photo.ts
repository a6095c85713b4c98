import { z } from 'zod';

const IMAGE_HOST = 'https://images.openfoodfacts.org/images/products';

const revisionSchema = z.object({ rev: z.coerce.number().int() });
const recordSchema = z.record(z.string(), z.unknown());
/** Newer rows nest `selected.front.en`, where older ones have `front_en`. */
const nestedSchema = z.object({ selected: z.object({ front: recordSchema }) });

/** The export has no photo addresses, only the revisions that they are made from. */
export function frontPhotoUrl(
  code: string,
  images: Record<string, unknown>,
  languages: string[],
): string | null {
  const nested = nestedSchema.safeParse(images).data?.selected.front;
  const folder = code
    .padStart(13, '0')
    .replace(/^(...)(...)(...)/, '$1/$2/$3/');
  for (const language of languages) {
    const image = nested?.[language] ?? images[`front_${language}`];
    const revision = image ? revisionSchema.safeParse(image).data : undefined;
    if (revision) {
      return `${IMAGE_HOST}/${folder}/front_${language}.${revision.rev}.400.jpg`;
    }
  }
  return null;
}
