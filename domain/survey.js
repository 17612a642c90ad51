/** What a surveyor usually finds in each of `ROOMS`, the bulkiest first. */
const COMMON_ITEMS = {
  'Living room': [
    '3-seater sofa',
    'Sofa chair',
    'Centre table',
    'TV',
    'TV unit',
    'Dining table',
    'Chair',
    'Diwan',
    'Showcase',
    'Shoe rack',
    'Mandir',
    'AC',
  ],
  Bedroom: [
    'Double bed',
    'Single bed',
    'Mattress',
    'Wardrobe',
    'Steel almirah',
    'Dressing table',
    'Side table',
    'Study table',
    'AC',
    'Cooler',
    'Suitcase',
  ],
  Kitchen: [
    'Fridge',
    'Gas stove',
    'Microwave',
    'Water purifier',
    'Chimney',
    'Dishwasher',
    'Mixer',
    'Utensil rack',
  ],
  Bathroom: ['Washing machine', 'Geyser', 'Bucket'],
  Balcony: ['Plant pot', 'Swing', 'Drying stand', 'Chair'],
  Store: ['Trunk', 'Inverter and battery', 'Ladder', 'Sewing machine', 'Suitcase'],
  Office: ['Desk', 'Office chair', 'Computer', 'Printer', 'Bookshelf', 'Filing cabinet'],
  Other: ['Two-wheeler', 'Bicycle', 'Treadmill', 'Fan'],
};

const IN_EVERY_ROOM = 'Carton';

const isLine = (room, item) => (line) => line.room === room && line.item.toLowerCase() === item.toLowerCase();

export const countOf = (inventory, room, item) => inventory.find(isLine(room, item))?.qty ?? 0;

export const totalCount = (inventory) => inventory.reduce((sum, { qty }) => sum + qty, 0);

/** The names to offer in a room: the common ones, then any others that were counted there. */
export function itemsIn(inventory, room) {
  const common = [...(COMMON_ITEMS[room] ?? []), IN_EVERY_ROOM];
  const others = inventory.filter(
    (line) => line.room === room && !common.some((item) => isLine(room, item)(line)),
  );
  return [...common, ...others.map(({ item }) => item)];
}

/** The list with `step` more of an item, whatever its capitals. A line that reaches nothing goes. */
export function recount(inventory, room, item, step) {
  const line = inventory.find(isLine(room, item));
  const lines = line
    ? inventory.map((each) => (each === line ? { ...line, qty: line.qty + step } : each))
    : [...inventory, { room, item, qty: step }];
  return lines.filter(({ qty }) => qty > 0);
}
