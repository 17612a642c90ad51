import { ToWords } from 'to-words/en-IN';

const words = new ToWords();

/** "Rupees One Lakh Twenty Five Thousand and Fifty Paise Only". Rupees and paise never meet as a float. */
export function amountInWords(paise) {
  const rupees = Math.floor(paise / 100);
  const rest = paise % 100;
  const parts = [];
  if (rupees > 0 || rest === 0) parts.push(`Rupees ${words.convert(rupees)}`);
  if (rest > 0) parts.push(`${words.convert(rest)} ${rest === 1 ? 'Paisa' : 'Paise'}`);
  return `${parts.join(' and ')} Only`;
}
