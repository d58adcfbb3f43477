import { LIGHT_PALETTE as colors } from "@/lib/theme/colors";

const STYLESHEET = `
  @page { size: A4; margin: 14mm 13mm; }
  @page { @bottom-center { content: counter(page); font: 8pt sans-serif; color: ${colors.onSurfaceVariant}; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.onSurface}; font: 9pt/1.4 -apple-system, Roboto, sans-serif; }
  h1, p { margin: 0; }
  h1, .brand, .total { font-family: Georgia, "Noto Serif", serif; font-weight: 700; line-height: 1.25; }
  h1 { margin: 2pt 0 4pt; font-size: 19pt; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 18pt; margin-bottom: 14pt; }
  .brand { color: ${colors.primary}; font-size: 11pt; }
  .summary { flex: none; min-width: 150pt; padding: 10pt 14pt; border-radius: 8pt; background: ${colors.primaryContainer}; }
  .total { font-size: 21pt; white-space: nowrap; }
  .muted { color: ${colors.onSurfaceVariant}; font-size: 8pt; }
  .notes { margin-top: 2pt; font-size: 8pt; white-space: pre-wrap; }
  table { width: 100%; border-collapse: collapse; }
  tr, footer { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 6pt 5pt; text-align: start; vertical-align: top; }
  th { border-bottom: 1pt solid ${colors.primary}; color: ${colors.primary}; font-size: 8pt; vertical-align: bottom; }
  td { border-bottom: 0.5pt solid ${colors.outlineVariant}; }
  th:first-child, td:first-child { padding-inline-start: 0; }
  th:last-child, td:last-child { padding-inline-end: 0; }
  .photo { width: 41pt; }
  .photo > * { display: block; width: 36pt; height: 48pt; border-radius: 4pt; background: ${colors.surfaceVariant}; object-fit: cover; }
  .bottle { width: 33%; overflow-wrap: anywhere; }
  .basis { min-width: 88pt; padding-inline-start: 12pt; overflow-wrap: break-word; }
  .number { text-align: end; }
  td.number { white-space: nowrap; }
  .sum td { border-top: 1pt solid ${colors.primary}; border-bottom: 0; font-size: 11pt; font-weight: 700; }
  footer p { margin-top: 6pt; }
`;

/** A Mustache template: `{{value}}` is HTML-escaped. `bdi` isolates text of either direction. */
export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>
  <div>
    <p class="brand">Dramworth</p>
    <h1>{{title}}</h1>
    <p>{{created}} · {{currency}}</p>
  </div>
  <div class="summary">
    <p class="muted">{{headings.total}}</p>
    <p class="total">{{total}}</p>
    <p>{{counts}}</p>
  </div>
</header>
<table>
<thead><tr>
  <th colspan="2">{{headings.bottle}}</th>
  <th class="number">{{headings.age}}</th>
  <th class="basis">{{headings.basis}}</th>
  <th class="number">{{headings.typical}}</th>
  <th class="number">{{headings.quantity}}</th>
  <th class="number">{{headings.lineTotal}}</th>
</tr></thead>
<tbody>
{{#rows}}
<tr>
  <td class="photo">{{#thumbnail}}<img alt="" src="{{{thumbnail}}}">{{/thumbnail}}{{^thumbnail}}<div></div>{{/thumbnail}}</td>
  <td class="bottle"><b><bdi>{{name}}</bdi></b><p class="muted"><bdi>{{bottling}}</bdi></p><p class="notes"><bdi>{{notes}}</bdi></p></td>
  <td class="number">{{age}}</td>
  <td class="basis">{{basis}}<p class="muted"><bdi>{{sources}}</bdi></p><p class="muted">{{valued}}</p></td>
  <td class="number">{{typical}}<p class="muted">{{low}}</p><p class="muted">{{high}}</p></td>
  <td class="number">{{quantity}}</td>
  <td class="number"><b>{{lineTotal}}</b></td>
</tr>
{{/rows}}
<tr class="sum"><td colspan="5">{{headings.total}}</td><td colspan="2" class="number">{{total}}</td></tr>
</tbody>
</table>
<footer class="muted">{{#footnotes}}<p>{{.}}</p>{{/footnotes}}</footer>
</body>
</html>`;
