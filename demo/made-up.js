/** Everything here is made up. Tables of `[choice, weight]` say how often each comes up. */

export const PROFILE = {
  name: 'Sahyadri Movers (demo)',
  ownerName: 'Asha Deshmukh',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
  address: 'A made-up business, 12 Market Yard, Pune 411037',
  phone: '9000000001',
};

export const PAYMENT_DETAILS = {
  bankDetails: 'Made-up Bank, Pune\nA/c 000000000000, IFSC DEMO0000001',
  upiId: 'demo@example',
  terms: 'Half on loading, the balance before unloading.\nInsurance is extra, on the declared value.',
};

/** `knack` scales how often a person wins, and how soon they call back. */
export const STAFF = [
  { name: 'Imran Shaikh', identity: '9000000002', knack: 1.2 },
  { name: 'Sunita Pawar', identity: '9000000003', knack: 1 },
  { name: 'Rohit Jadhav', identity: '9000000004', knack: 0.75 },
];

const FIRST_NAMES =
  `Aarav Aditi Amit Anil Anjali Arjun Asif Deepak Divya Farida Gaurav Gurpreet Harish Isha Joseph Karan Kavita Kiran
  Lakshmi Mahesh Manoj Meera Mohan Neha Nikhil Nisha Pooja Prakash Priya Rahul Rajesh Rekha Ritu Sameer Sanjay Shalini Sneha Suresh
  Tanvi Thomas Uday Varun Vikram Yash Zoya`.split(/\s+/);
const LAST_NAMES =
  `Agarwal Banerjee Bhat Chauhan Das D'Souza George Gupta Hegde Iyer Jain Joshi Kamat Kapoor Khan Kulkarni Kumar Mehta
  Menon Mishra Nair Naik Pandey Patel Patil Pillai Rao Reddy Saxena Shah Sharma Shetty Singh Thakur Verma Yadav`.split(
    /\s+/,
  );
const STREETS = ['MG Road', 'Station Road', 'Lake View Road', 'Temple Street', 'Ring Road', 'College Road'];

export const personName = (chance) => `${chance.pick(FIRST_NAMES)} ${chance.pick(LAST_NAMES)}`;
export const firmName = (chance) =>
  `${chance.pick(LAST_NAMES)} ${chance.pick(['Traders', 'Systems', 'Textiles', 'Pharma'])}`;
/** Every made-up number starts 90000. */
export const phoneNumber = (chance) => `90000${String(1000 + chance.below(99_000)).padStart(5, '0')}`;
export const addressIn = (chance, city) =>
  `Flat ${101 + chance.below(900)}, ${chance.pick(STREETS)}, ${city}`;

export const PICKUP_CITIES = [
  ['Pune', 70],
  ['Mumbai', 14],
  ['Nashik', 6],
  ['Bengaluru', 6],
  ['Hyderabad', 4],
];

/** With a rough distance from Pune in kilometres. */
export const DROP_CITIES = [
  [{ name: 'Pune', km: 20 }, 16],
  [{ name: 'Bengaluru', km: 840 }, 18],
  [{ name: 'Mumbai', km: 150 }, 14],
  [{ name: 'Hyderabad', km: 560 }, 12],
  [{ name: 'Delhi', km: 1450 }, 8],
  [{ name: 'Chennai', km: 1190 }, 6],
  [{ name: 'Indore', km: 590 }, 5],
  [{ name: 'Ahmedabad', km: 660 }, 5],
  [{ name: 'Nagpur', km: 720 }, 5],
  [{ name: 'Kochi', km: 1150 }, 3],
  [{ name: 'Kolkata', km: 1850 }, 3],
  [{ name: 'Surat', km: 420 }, 3],
  [{ name: 'Chandigarh', km: 1700 }, 2],
];

/** `size` is the load against a 1 BHK. */
export const GOODS = [
  [{ name: '1 BHK', size: 1 }, 27],
  [{ name: '2 BHK', size: 1.6 }, 36],
  [{ name: '3 BHK', size: 2.3 }, 16],
  [{ name: 'Office', size: 3 }, 7],
  [{ name: 'Part load', size: 0.5 }, 14],
];

/** `worth` scales how often a source's enquiries are won; `cost` is paise spent for each. */
export const SOURCES = [
  [{ name: 'Justdial', worth: 0.8, junkOneIn: 9, cost: 15_000, calls: false }, 38],
  [{ name: 'Google', worth: 1.05, junkOneIn: 25, cost: 22_000, calls: true }, 25],
  [{ name: 'IndiaMART', worth: 0.65, junkOneIn: 6, cost: 17_000, calls: false }, 14],
  [{ name: 'Referral', worth: 1.45, junkOneIn: 200, cost: 0, calls: true }, 14],
  [{ name: 'Sulekha', worth: 0.7, junkOneIn: 8, cost: 12_000, calls: false }, 6],
  [{ name: 'Walk-in', worth: 1.3, junkOneIn: 200, cost: 0, calls: true }, 3],
];

/** Enquiries by month against the average: people move when school ends. */
export const SEASONS = [0.9, 0.9, 1.1, 1.25, 1.3, 1.15, 0.85, 0.8, 0.85, 1, 0.9, 1];

export const LOST_AFTER_QUOTING = [
  ['price', 42],
  ['competitor', 28],
  ['no_response', 16],
  ['cancelled', 9],
  ['date', 5],
];
export const LOST_EARLY = [
  ['no_response', 50],
  ['route', 15],
  ['date', 12],
  ['cancelled', 13],
  ['competitor', 10],
];
export const PAYMENT_MODES = [
  ['upi', 55],
  ['bank', 22],
  ['cash', 17],
  ['cheque', 6],
];

export const INVENTORY = [
  { room: 'Living room', item: 'Sofa', qty: 1 },
  { room: 'Living room', item: 'TV', qty: 1 },
  { room: 'Bedroom', item: 'Double bed', qty: 2 },
  { room: 'Bedroom', item: 'Wardrobe', qty: 2 },
  { room: 'Kitchen', item: 'Fridge', qty: 1 },
  { room: 'Kitchen', item: 'Carton', qty: 8 },
];

export function weighted(chance, table) {
  let left = chance.below(table.reduce((total, [, weight]) => total + weight, 0));
  return table.find(([, weight]) => (left -= weight) < 0)[0];
}
