// A business letter after DIN 5008, form B. template_data.py builds its input.
#let letter = json(bytes(sys.inputs.letter))
#let labels = letter.labels

#let text-color = rgb("#14202E")
#let secondary-color = rgb("#566577")
#let rule-color = rgb("#C9D1DC")
#let panel-color = rgb("#F4F6F9")
#let content-width = 165mm
#let top-margin = 18mm

#let draw-svg(source, ..options) = image(bytes(source), format: "svg", ..options)
#let draw-note(body) = text(size: 8pt, fill: secondary-color, body)

#let footer = {
  set text(size: 7pt, fill: secondary-color)
  set par(leading: 0.55em, spacing: 2mm)
  set block(spacing: 2mm)
  context {
    let page-number = counter(page).get().first()
    let page-count = counter(page).final().first()
    [#letter.title #h(1fr) #labels.page #page-number #labels.page_separator #page-count]
  }
  line(length: 100%, stroke: 0.5pt + rule-color)
  grid(
    columns: letter.footer_columns.len(),
    column-gutter: 1fr,
    inset: (x, _) => (left: if x > 0 { 2mm } else { 0mm }),
    ..letter.footer_columns,
  )
  letter.legal_notice
}

// The two fold marks and the punch mark.
#let page-marks = for (offset, length) in ((105mm, 4mm), (148.5mm, 6mm), (210mm, 4mm)) {
  place(top + left, dx: 5mm, dy: offset, line(length: length, stroke: 0.4pt + secondary-color))
}

#let watermark = rotate(-40deg, text(90pt, weight: 700, fill: luma(94%), upper(labels.draft)))

#let letterhead = block(height: 45mm - top-margin, below: 0mm, grid(
  columns: (1fr, auto),
  rows: 22mm,
  column-gutter: 8mm,
  align: horizon,
  text(if letter.company_name.len() > 70 { 9pt } else { 15pt }, weight: 700, letter.company_name),
  if sys.inputs.logo_svg != "" {
    context {
      let size = measure(draw-svg(sys.inputs.logo_svg))
      draw-svg(sys.inputs.logo_svg, width: calc.min(60mm, 22mm * (size.width / size.height)))
    }
  },
))

// The envelope's window begins 45 mm from the top, and the recipient's zone 17.7 mm further down.
#let address-window = {
  block(height: 17.7mm, below: 0mm, inset: (bottom: 3mm), align(
    bottom,
    text(6.5pt, fill: secondary-color, letter.return_address),
  ))
  text(10pt, letter.recipient)
}

#let facts = pad(top: 5mm, text(8.5pt, grid(
  columns: (auto, 1fr),
  column-gutter: 2mm,
  row-gutter: 2.3mm,
  align: (left, right),
  ..letter.facts.map(((label, value)) => (text(fill: secondary-color, label), value)).flatten(),
)))

#let build-line-cells((index, row)) = (
  text(fill: secondary-color, str(index + 1)),
  // A row stays on one page unless its description could be longer than a page.
  table.cell(breakable: row.description.len() > 600 or row.description.split("\n").len() > 12, {
    row.name
    if row.description != "" { block(above: 1.8mm, draw-note(row.description)) }
  }),
  ..(row.quantity, row.unit, row.unit_price, row.total).map(text.with(number-width: "tabular")),
)

#let line-table = table(
  columns: (10mm, 1fr, auto, auto, auto, auto),
  align: (left, left, right, left, right, right),
  inset: (x, _) => (y: 2.2mm, left: (0mm, 0mm, 4mm, 1.2mm, 4mm, 5mm).at(x), right: 0mm),
  stroke: (_, y) => (bottom: 0.4pt + rule-color),
  table.header(
    ..(labels.position, labels.item, labels.quantity, "", labels.unit_price, labels.line_total).map(
      text.with(size: 8pt, weight: 700),
    ),
    table.hline(stroke: 0.8pt + text-color),
  ),
  ..letter.lines.enumerate().map(build-line-cells).flatten(),
)

#let build-total-cells(row) = {
  let weight = if row.is_sum { 700 } else { 400 }
  let note = if row.note != "" { linebreak() + draw-note(row.note) }
  (
    text(weight: weight, row.label) + note,
    text(weight: weight, number-width: "tabular", row.value),
  )
}

#let totals = block(above: 2mm, breakable: letter.totals.len() > 15, pad(left: 62mm, table(
  columns: (1fr, auto),
  align: (left, right),
  inset: (x: 0mm, y: 1.8mm),
  stroke: (_, y) => if y > 0 and letter.totals.at(y).is_sum { (top: 0.8pt + text-color) },
  ..letter.totals.map(build-total-cells).flatten(),
)))

#let payment = block(breakable: false, fill: panel-color, radius: 2mm, inset: 3.5mm, grid(
  columns: (1fr, auto),
  column-gutter: 6mm,
  align: (horizon, center),
  {
    letter.payment.terms
    if letter.payment.account != "" { block(above: 3mm, draw-note(letter.payment.account)) }
  },
  if letter.payment.code_svg != "" {
    draw-svg(letter.payment.code_svg, width: 24mm)
    block(above: 1.2mm, text(6pt, fill: secondary-color, labels.payment_code))
  },
))

#set document(title: letter.title, author: letter.company_name)
#set text(
  font: ("Inter", "Noto Sans", "Noto Sans Symbols", "Noto Emoji"),
  size: 9pt,
  fill: text-color,
  lang: letter.language,
  // Inter would otherwise redraw typed sequences such as "->" and "3x4".
  features: (calt: 0),
)
#set par(leading: 0.62em)
#set block(spacing: 5mm)

// Lets a word break anywhere if it could overprint the next column. Unlike a zero-width space, an
// empty box adds no character to text that is copied from the PDF.
#show regex("\S{18,}"): word => context {
  if measure(word).width > 50mm { word.text.clusters().join(box()) } else { word }
}

#context {
  let footer-height = measure(footer, width: content-width).height
  set page(
    paper: "a4",
    margin: (left: 25mm, right: 20mm, top: top-margin, bottom: footer-height + 16mm),
    footer: footer,
    footer-descent: 6mm,
    background: page-marks + if letter.is_draft { watermark },
  )

  letterhead
  // The empty box gives the row the window's height; longer content moves the subject down.
  grid(columns: (80mm, 15mm, 1fr), address-window, box(height: 46mm), facts)
  block(below: 3mm, text(14pt, weight: 700, letter.title))
  block(above: 0mm, text(fill: secondary-color, letter.site))
  block(letter.opening)
  line-table
  totals
  if letter.tax_exemption != "" { block(text(weight: 700, letter.tax_exemption)) }
  if letter.payment.terms != "" { payment }
  if letter.notices != () { block(draw-note(letter.notices.join(" "))) }
  block(letter.closing)
}
