/** The dev server's address. Vite writes it into the preview's pages. */
declare const DEV_SERVER_URL: string;
