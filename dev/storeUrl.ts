/** A made-up https address. The development entry point maps it to the local server. */
export const DEV_STORE_URL = 'https://almacenes-soler.example';
