/** A packing slip's first lines: one box for each line of the survey's list. */
export const slipFromSurvey = (inventory) =>
  inventory.map(({ room, item, qty }, index) => ({
    boxNo: index + 1,
    contents: item,
    room,
    qty,
    condition: null,
  }));
