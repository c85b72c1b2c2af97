/** Replaces expo-image-manipulator. A URI states the size of its image: "file:///4000x3000.jpeg". */
export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

function createImage(width, height) {
  const saveAsync = async ({ format }) => {
    const uri = `file:///${width}x${height}.${format}`;
    return { uri, width, height, base64: `/9j/${width}x${height}` };
  };
  return { width, height, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(uri) {
    const [width, height] = /(\d+)x(\d+)/.exec(uri)?.slice(1).map(Number) ?? [];
    let scale = 1;
    return {
      release() {},
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return this;
      },
      async renderAsync() {
        if (!width) {
          throw new Error(`uri=${uri} is not an image`);
        }
        return createImage(Math.round(width * scale), Math.round(height * scale));
      },
    };
  },
};
