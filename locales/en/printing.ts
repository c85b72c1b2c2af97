export const printing = {
  customer: "Customer",
  site: "Site",
  page: "Page {{page}} of {{total}}",
  imageMissing: "Photo not available",
};
