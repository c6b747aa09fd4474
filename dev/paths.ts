import path from 'node:path';

export const inRepository = (...parts: string[]): string => path.resolve(__dirname, '..', ...parts);
export const inCache = (...parts: string[]): string => inRepository('.cache', ...parts);
