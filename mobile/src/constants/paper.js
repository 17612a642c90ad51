/** An A4 sheet and its margin, in points. */
export const A4 = { width: 595, height: 842, margin: 36 };
