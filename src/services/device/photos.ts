export type Photos = object;

export const devicePhotos: Photos = {};
