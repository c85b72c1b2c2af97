import { buildArticleCopy } from "./supplierArticles";
import { buildRecord } from "../test/factories";

const article = { articleNumber: "K-25", name: "Flexkleber", description: "", unit: "pc" };

it("updates the price of an article that was copied before", () => {
  const item = buildRecord({ code: "K-25", name: "Flexkleber" });

  expect(buildArticleCopy(article, "34.20", [item]).request).toMatchObject({
    path: `/catalog-items/${item.id}`,
    body: { unitPrice: "34.20" },
  });
});

it("leaves another item with the same code as it is", () => {
  const item = buildRecord({ code: "K-25", name: "Kantenschutz" });

  expect(buildArticleCopy(article, "34.20", [item]).request).toMatchObject({
    method: "POST",
    body: { code: "" },
  });
});
