const timeToStartDownload = 60_000;

export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), timeToStartDownload);
}

/** A download is the user's own file, and the app keeps no copy. */
export const eraseSharedFiles = async (): Promise<void> => undefined;
