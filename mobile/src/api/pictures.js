/** An image of our server as a data URI, so that it stays in memory and goes with the next wipe. */
export async function fetchPicture(http, picturePath) {
  const blob = await http.get(picturePath, undefined, { responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
