import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isSupportedCountry, 'Write a country code such as JP');
