export const photos = { photo: "Photo" };
