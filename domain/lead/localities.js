import { cityKey, splitList } from '../cities.js';

/** Well-known areas that belong to one city only; customers often name these and not the city. */
const LOCALITIES_BY_CITY = {
  Mumbai: `Andheri, Bandra, Borivali, Malad, Goregaon, Kandivali, Powai, Dadar, Chembur, Ghatkopar, Mulund,
    Worli, Juhu, Colaba, Kurla, Santacruz, Vile Parle, Vikhroli, Bhandup, Dahisar, Jogeshwari, Lower Parel, BKC`,
  'Navi Mumbai': `Vashi, Kharghar, Nerul, Airoli, Belapur, Sanpada, Ghansoli, Kamothe, Ulwe, Seawoods`,
  Pune: `Hinjewadi, Hinjawadi, Wakad, Baner, Kothrud, Hadapsar, Kharadi, Viman Nagar, Aundh, Magarpatta, Wagholi,
    Pimple Saudagar, Kondhwa, Balewadi, Bavdhan, Koregaon Park, Kalyani Nagar, Katraj, Warje`,
  Bengaluru: `Whitefield, Koramangala, HSR, Electronic City, Marathahalli, Bellandur, Sarjapur, BTM, Jayanagar,
    JP Nagar, Hebbal, Yelahanka, Indiranagar, Banashankari, Malleshwaram, Rajajinagar, KR Puram, Bannerghatta`,
  Hyderabad: `Gachibowli, Madhapur, Kondapur, Kukatpally, Hitech City, Hitec City, Miyapur, Banjara Hills,
    Jubilee Hills, Ameerpet, Begumpet, Manikonda, Uppal, Dilsukhnagar, LB Nagar, Kompally, KPHB`,
  Chennai: `Velachery, Adyar, T Nagar, Anna Nagar, OMR, Tambaram, Porur, Sholinganallur, Guindy, Mylapore,
    Perungudi, Thoraipakkam, Ambattur, Chromepet, Medavakkam`,
  Delhi: `Dwarka, Rohini, Saket, Janakpuri, Lajpat Nagar, Karol Bagh, Mayur Vihar, Vasant Kunj, Pitampura,
    Okhla, Uttam Nagar, Paschim Vihar, Greater Kailash, Connaught Place, Hauz Khas`,
  Kolkata: `Salt Lake, Rajarhat, Behala, Ballygunge, Dum Dum, Garia, Tollygunge, Jadavpur`,
  Ahmedabad: `Bopal, Maninagar, Navrangpura, Vastrapur, Chandkheda, Prahlad Nagar`,
  Ghaziabad: `Indirapuram, Raj Nagar Extension`,
  Lucknow: `Gomti Nagar, Hazratganj`,
  Kochi: `Kakkanad, Edappally`,
};

export const LOCALITIES = new Map(
  Object.entries(LOCALITIES_BY_CITY).flatMap(([city, list]) =>
    splitList(list).map((area) => [cityKey(area), city]),
  ),
);

/** Cities that people write before a bigger neighbour, as in "Thane, Mumbai". */
export const SUBURB_OF = new Map(
  Object.entries({
    Mumbai: 'Thane, Navi Mumbai, Kalyan, Dombivli, Vasai, Virar, Panvel, Bhiwandi',
    Thane: 'Kalyan, Dombivli, Bhiwandi',
    Delhi: 'Noida, Greater Noida, Gurugram, Ghaziabad, Faridabad',
    Pune: 'Pimpri-Chinchwad, Chakan',
    Hyderabad: 'Secunderabad',
    Kolkata: 'Howrah',
    Chandigarh: 'Mohali, Panchkula, Zirakpur',
    Goa: 'Panaji, Margao, Vasco da Gama, Mapusa, Ponda',
  }).map(([city, list]) => [city, splitList(list)]),
);

/** Spellings that are also people's names or everyday words, and so count only inside a route. */
export const ALSO_WORDS = new Set(
  splitList(`anand, sagar, puri, pali, gaya, mandi, una, mau, guna, basti, hassan, khanna, kalyan, kalyani, daman,
    erode, salem, mum, kol, amd, bpl, vasco, tura, rohini, saket, uppal, manali, rewa, kota, tirupati, dwarka, surat`),
);
