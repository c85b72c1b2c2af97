export const photos = { photo: "Foto" };
