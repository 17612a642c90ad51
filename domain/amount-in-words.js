import { ToWords } from 'to-words/en-IN';

const words = new ToWords();
const CRORE = 10_000_000;

/** The library says "Arab" from a hundred crore on, where bills and banks keep counting in crores. */
function inCrores(rupees) {
  if (rupees < CRORE) return words.convert(rupees);
  const crores = `${words.convert(Math.floor(rupees / CRORE))} Crore`;
  return rupees % CRORE ? `${crores} ${words.convert(rupees % CRORE)}` : crores;
}

/** "Rupees One Lakh Twenty Five Thousand and Fifty Paise Only". Rupees and paise never meet as a float. */
export function amountInWords(paise) {
  const rupees = Math.floor(paise / 100);
  const rest = paise % 100;
  const parts = [];
  if (rupees > 0 || rest === 0) parts.push(`Rupees ${inCrores(rupees)}`);
  if (rest > 0) parts.push(`${words.convert(rest)} ${rest === 1 ? 'Paisa' : 'Paise'}`);
  return `${parts.join(' and ')} Only`;
}
