export const PAGE_MARGIN_PT = 36;

// Bars are SVG fills, because a print omits CSS backgrounds. Their shades differ in black and white.
export const DIARY_STYLE = `
@page { margin: ${PAGE_MARGIN_PT}pt; }
body { margin: 0; color: #18181b; font: 7.5pt/1.3 -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
header { display: flex; justify-content: space-between; align-items: baseline; }
h1 { margin: 0 16pt 0 0; font-size: 19pt; white-space: nowrap; }
header p { margin: 0; font-size: 9pt; text-align: right; overflow-wrap: anywhere; }
.medians { display: flex; margin: 12pt 0; }
.medians div { flex: auto; max-width: 84pt; white-space: nowrap; }
.medians b { display: block; font-size: 11.5pt; }
.medians small { display: block; font-size: 6.5pt; }
.medians small, th, footer { color: #52525b; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 0; text-align: left; vertical-align: top; white-space: nowrap; }
th { padding-bottom: 3pt; font-size: 7pt; vertical-align: bottom; white-space: normal; }
tbody { border-top: 0.5pt solid #d4d4d8; page-break-inside: avoid; }
tbody:last-child { border-bottom: 0.5pt solid #d4d4d8; }
tbody tr:first-child td { padding-top: 6pt; }
.bar { padding-right: 14pt; }
.bar svg { display: block; width: 100%; height: 16pt; }
.axis { position: relative; height: 9pt; }
.axis span { position: absolute; transform: translateX(-50%); white-space: nowrap; }
.grid { stroke: #d4d4d8; vector-effect: non-scaling-stroke; }
.in-bed { fill: #c4c4cc; }
.asleep { fill: #312e81; }
.remarks, .note { padding-bottom: 3pt; white-space: pre-wrap; overflow-wrap: anywhere; }
.remarks { height: 12pt; }
.key { width: 12pt; height: 6pt; }
footer { margin-top: 10pt; page-break-inside: avoid; }
footer p { margin: 0 0 3pt; }
`;
