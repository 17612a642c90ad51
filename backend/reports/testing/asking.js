import Papa from 'papaparse';

export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

export const reportPath = (type, query) => `/reports/${type}?${new URLSearchParams(query)}`;

export const reportOf = (api, type, query) => api.get(reportPath(type, query));

/** A report's CSV as `[headings, ...rows]`. */
export async function sheetOf(api, type, query) {
  const text = await api.get(reportPath(type, { ...query, format: 'csv' }));
  return Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
}

export const figureIn = (figures, key) => figures.find((figure) => figure.key === key);

export const cellsIn = ({ rows }, ...keys) => rows.map((row) => keys.map((key) => row[key]));
