import { Directory, File, Paths } from 'expo-file-system';

// Not in the cache folder, which the system may empty. Found by name, since iOS moves the folder.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'unsent', userId);

/** Pictures that have not been posted yet. They are too large for the device's other storage. */
export const keptImages = {
  async keep(userId: string, name: string, uri: string): Promise<void> {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(new File(folderOf(userId), name));
  },

  async uriOf(userId: string, name: string): Promise<string | undefined> {
    const file = new File(folderOf(userId), name);
    return file.exists ? file.uri : undefined;
  },

  /** Without a name, all of the user's. */
  async erase(userId: string, name?: string): Promise<void> {
    const target = name ? new File(folderOf(userId), name) : folderOf(userId);
    if (target.exists) target.delete();
  },
};
