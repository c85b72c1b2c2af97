declare module "*.html" {
  /** The module id of a bundled asset, for expo-asset. */
  const assetModule: number;
  export default assetModule;
}
