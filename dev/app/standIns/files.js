import { phone } from "../phone";

export const CachesDirectoryPath = "/app/cache";
export const TemporaryDirectoryPath = "/app/tmp";

export const readDir = async (folder) =>
  [...phone.files]
    .filter((path) => path.startsWith(`${folder}/`))
    .map((path) => ({ path }));

export const exists = async (folder) => (await readDir(folder)).length > 0;

export async function unlink(path) {
  phone.files.delete(path);
}
