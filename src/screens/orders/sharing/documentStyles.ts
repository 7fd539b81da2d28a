import { lightColors } from '../../../theme/colors';
import { html } from '../../../utils/html';

const { text, secondaryText, primary, divider, error } = lightColors;

/** Uses system fonts and no backgrounds, so that the document renders offline and prints well. */
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 40pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  body {
    margin: 0;
    color: ${text};
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1,
  .store {
    font-size: 17pt;
    font-weight: bold;
  }
  h2,
  th {
    color: ${primary};
    font-size: 7.5pt;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }
  header,
  .columns {
    display: flex;
    gap: 20pt;
    margin-bottom: 16pt;
  }
  header > :first-child,
  .columns > * {
    flex: 1;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${primary};
  }
  table {
    width: 100%;
    border-spacing: 0;
  }
  thead {
    display: table-header-group;
  }
  tr,
  .summary {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 0 4pt 10pt;
    text-align: left;
    vertical-align: baseline;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  th {
    border-bottom: 1pt solid ${primary};
  }
  .lines td {
    border-bottom: 0.5pt solid ${divider};
  }
  .store {
    color: ${primary};
  }
  .sku {
    width: 15%;
  }
  .numeric {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .secondary {
    color: ${secondaryText};
    font-size: 8pt;
  }
  .multiline {
    white-space: pre-wrap;
  }
  .cancelled {
    color: ${error};
    font-weight: bold;
    text-transform: uppercase;
  }
  .note {
    margin-bottom: 16pt;
    padding-left: 8pt;
    border-left: 2pt solid ${divider};
  }
  .summary {
    align-items: baseline;
    margin: 8pt 0 0;
  }
  .total {
    font-size: 13pt;
    font-weight: bold;
  }
</style>`;
