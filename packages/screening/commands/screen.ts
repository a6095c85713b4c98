// Answers each line of {"product", "profiles"} on standard input with a line of JSON.
import { productSchema, profileSchema } from '@meercart/shared';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { screenProduct } from '../src';

const requestSchema = z.object({
  product: productSchema,
  profiles: z.array(profileSchema),
});

function answer(line: string): object {
  try {
    const { product, profiles } = requestSchema.parse(JSON.parse(line));
    const { verdict, ingredients } = screenProduct(product, profiles);
    return {
      verdict,
      ingredients: ingredients.map(({ text, recognised }) => ({
        text,
        recognised,
      })),
    };
  } catch (error) {
    if (error instanceof z.ZodError) return { error: z.prettifyError(error) };
    if (error instanceof SyntaxError)
      return { error: `Not JSON: ${error.message}` };
    throw error;
  }
}

for await (const line of createInterface({
  input: process.stdin,
  crlfDelay: Infinity,
})) {
  // Trimming also removes a byte order mark.
  if (line.trim() !== '') console.log(JSON.stringify(answer(line.trim())));
}
