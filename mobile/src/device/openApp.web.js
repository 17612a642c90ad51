/** A link leaves no blank tab behind, as `Linking` would. A browser never says whether an app took it. */
export async function openApp(url) {
  const link = Object.assign(document.createElement('a'), { href: url });
  document.body.append(link);
  link.click();
  link.remove();
  return true;
}
