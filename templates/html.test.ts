import { html } from "./html";

it("escapes text", () => {
  expect(html`${"<b>Müller & Söhne</b>"}`.markup).toBe("&lt;b&gt;Müller &amp; Söhne&lt;/b&gt;");
});

it("escapes quotes, so that a value cannot leave its attribute", () => {
  expect(html`<p title="${`" '`}"></p>`.markup).toBe('<p title="&quot; &#39;"></p>');
});

it("does not escape a nested template again", () => {
  expect(html`${[html`<i>${"&"}</i>`]}`.markup).toBe("<i>&amp;</i>");
});

it("renders zero, but no absent value", () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe("0");
});
