export const databaseUrl: string =
  process.env.DATABASE_URL ?? 'postgresql://draybook:draybook@127.0.0.1:5432/draybook';

export const host: string = process.env.HOST ?? '127.0.0.1';
export const port: number = Number(process.env.PORT ?? 4000);
export const previewPort: number = Number(process.env.PREVIEW_PORT ?? 5173);
