import { z } from 'zod';

export const hostPatternSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^(\*\.)?[a-z0-9.-]+(:\d{1,5})?$/, 'Write a host such as wiki.example.com or *.example.com');
