/**
 * Made-up, model-labelled messages, read on Wednesday 6 January 2027. Each label lists
 * name | phone | from | to | move date | goods | vehicle | source | e-mail; a blank must be left out.
 */
export const EXAMPLES = [
  [
    'Ramesh Gupta\n9000000125\nJaipur to Ahmedabad\n3 bhk\nJan 20\ncar also',
    'Ramesh Gupta|9000000125|Jaipur|Ahmedabad|2027-01-20|3 BHK|yes',
  ],
  [
    'Bike parcel karna hai Delhi to Patna. Kitna lagega? Bhavesh bhai 9000000126',
    'Bhavesh|9000000126|Delhi|Patna||Bike|yes',
  ],
  ['We moved to Pune from Delhi in 2022. Now going back to Delhi. Date will be 28th', '|||Delhi|2027-01-28'],
  ['Name: ABC Solutions Pvt Ltd | Caller: 9000000127 | Area: Dwarka', '|9000000127'],
  ['I live in Salem. Need to send a sofa and a cot to Erode', '||Salem|Erode||Few items'],
  [
    'Hi, need to shift 2bhk from Pune to Bangalore on 18th Feb. Also one bike. Asha Kulkarni 90000 00101',
    'Asha Kulkarni|9000000101|Pune|Bengaluru|2027-02-18|2 BHK|yes',
  ],
  [
    'Justdial enquiry\nName: Vikram Singh\nMobile: +91-9000000102\nMoving from: Jaipur\nMoving to: Gurgaon\nDate: 03/02/2027\nRequirement: office shifting',
    'Vikram Singh|9000000102|Jaipur|Gurugram|2027-02-03|Office||Justdial',
  ],
  [
    'bhaiya mumbai se hyderabad 1 bhk saman bhejna hai 25 jan ko, no car. call 09000000103',
    '|9000000103|Mumbai|Hyderabad|2027-01-25|1 BHK|no',
  ],
  [
    '[05/01/27, 9:14 pm] Thomas George: Kochi - Chennai, 3 BHK, date not fixed. Budget 45000. thomas@example.com',
    'Thomas George||Kochi|Chennai||3 BHK|||thomas@example.com',
  ],
  ['Local shifting within Indore tomorrow, pin 452001, 9000000105', '|9000000105|Indore|Indore|2027-01-07'],
  ['Your order 402-1234567 has been delivered. Thank you.', ''],
  [
    'Moving to Noida from Kolkata on Feb 2. 3 BHK + Honda City. This is Arijit Sen, 9000000106',
    'Arijit Sen|9000000106|Kolkata|Noida|2027-02-02|3 BHK|yes',
  ],
  [
    'From: Sulekha <leads@sulekha.com>\nTo: owner@example.com\nDate: Wed, 6 Jan 2027 10:32\nSubject: New lead in Chennai\n\nCustomer Name : MEENA RAJAN\nContact No : 9000000107\nEmail : meena@example.com\nPickup Location : Velachery, Chennai 600042\nDrop Location : Mysore Road, Bangalore\nShifting Date : 14-Feb-27\nType : 1RK\nHelpline: 9000000999',
    'Meena Rajan|9000000107|Chennai|Bengaluru|2027-02-14|1 RK||Sulekha|meena@example.com',
  ],
  [
    'Mr Rakesh Jain enquired for Packers And Movers. Ph: +919000000108. Call Justdial on 88888 88888',
    'Rakesh Jain|9000000108||||||Justdial',
  ],
  [
    'full_name: Pooja Nair\nphone_number: +919000000109\nmoving_from?: Trivandrum\nmoving_to?: Hyd\nwhen_are_you_planning_to_move?: next month\nplatform: fb',
    'Pooja Nair|9000000109|Thiruvananthapuram|Hyderabad||||Facebook',
  ],
  [
    'mera naam sunil yadav hai, patna se dilli ghar ka saman bhejna hai 15 tarikh ko. 9000000110',
    'Sunil Yadav|9000000110|Patna|Delhi|2027-01-15|Household',
  ],
  [
    'मुझे जयपुर से मुंबई 2 BHK शिफ्ट करना है, २० फरवरी को। मेरा नाम राहुल शर्मा है। ९००००००१११',
    'राहुल शर्मा|9000000111|Jaipur|Mumbai|2027-02-20|2 BHK',
  ],
  [
    'Want to transport my Activa from Wakad, Pune to HSR Layout, Blr this Saturday. Call me tomorrow 9000000112 - Nikhil',
    'Nikhil|9000000112|Pune|Bengaluru|2027-01-09|Bike|yes',
  ],
  [
    'Need packers between 10-15 Feb, Lucknow to Ggn, 2 bedroom flat, 12th floor. Regards,\nSana Rizvi',
    'Sana Rizvi||Lucknow|Gurugram||2 BHK',
  ],
  [
    'I am currently in Nagpur and got transferred to Vizag. Joining on 1 March, shifting on 24/02. Car I will drive myself.',
    '||Nagpur|Visakhapatnam|2027-02-24||no',
  ],
  [
    'transfer ho gaya hai, Bhopal jana hai Surat se. 3bhk aur ek car. Sharma ji ne aapka number diya',
    '||Surat|Bhopal||3 BHK|yes|Referral',
  ],
  [
    'Name - Anand Puri, Mob - 90000-00113, From - Thane, Mumbai, To - Ratnagiri, Date - 1.2.2027',
    'Anand Puri|9000000113|Thane|Ratnagiri|2027-02-01',
  ],
  [
    'Dear Supplier, you have a new enquiry from Harish Patel through IndiaMART.\nRequirement: full truck load, Morbi to Raipur\nMobile: 9000000114\nEnquiry date: 06-01-2027\nFor help call 096-9696-9696 or write to customercare@indiamart.com',
    'Harish Patel|9000000114|Morbi|Raipur||Full load||IndiaMART',
  ],
  [
    'Website enquiry\nName\nDeepa Menon\nPhone\n9000000115\nFrom\nCoimbatore\nTo\nKangeyam\nMove date\n2027-03-05\nVehicle: No',
    'Deepa Menon|9000000115|Coimbatore|Kangeyam|2027-03-05||no|Website',
  ],
  [
    '06/01/27, 8:02 am - +91 90000 00116: hello\n06/01/27, 8:03 am - +91 90000 00116: ahmedabad to banglore only fridge and 4 boxes parso',
    '|9000000116|Ahmedabad|Bengaluru|2027-01-08|Few items',
  ],
  ['[9:40 pm, 05/01/2027] Kavya: kal shift karna hai Kothrud se Baner', 'Kavya||Pune|Pune|2027-01-06'],
  [
    'Shifting is not on 10 Feb, make it 17 Feb. Delhi → Chandigarh. Landline 080-41234567',
    '||Delhi|Chandigarh|2027-02-17',
  ],
  [
    'Found you on Google. Relocating our office, 25 workstations, Hydrabad to Vijaywada, first week of March. Imran here 9000000117',
    'Imran|9000000117|Hyderabad|Vijayawada||Office||Google',
  ],
  ['Rohit Verma 9000000118 Kanpur Pune 1bhk 30 jan', 'Rohit Verma|9000000118|Kanpur|Pune|2027-01-30|1 BHK'],
  ['Hello Sir, I want to shift in Pune. Flat 12/3, budget 15-20k. Please call', ''],
  [
    'Can you come for survey tomorrow? Villa in Jubilee Hills, moving to Goa on 5th April. No vehicles.',
    '||Hyderabad|Goa|2027-04-05|Villa|no',
  ],
  [
    '32 ft gaadi chahiye Ludhiana se Guwahati, machinery, aaj. 9000000119 gurpreet',
    'Gurpreet|9000000119|Ludhiana|Guwahati|2027-01-06|Commercial goods',
  ],
  ['Get 50% off! Offer valid till 31 Jan. Call 1800 200 3000. Team Fashion Mart', ''],
  [
    'Pickup: Sector 62, Noida | Drop: Salt Lake | Part load | 9000000120 / 9000000121',
    '|9000000120|Noida|Kolkata||Part load',
  ],
  [
    'Car transport Chandigrah to Chennai or Madurai, after 20 Jan. My old number 9000000122 is off, use 9000000123',
    '|9000000123|Chandigarh|||Car|yes',
  ],
  [
    'You shifted us last year from Agra. Now moving from Indore to Nashik next Monday, 4 BHK. Thanks, Dr. Leela Rao',
    'Leela Rao||Indore|Nashik|2027-01-11|4 BHK||Repeat customer',
  ],
  [
    '*Name:* Farhan Ali\n*Mobile:* 9000000124\n*Source:* Bhubaneswar\n*Destination:* Ranchi\n*Date:* March 3rd, 2027\n*Car:* Yes',
    'Farhan Ali|9000000124|Bhubaneswar|Ranchi|2027-03-03||yes',
  ],
];
