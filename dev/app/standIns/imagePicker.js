import { nativeError, outcomeOf } from "../phone";
import specimen from "./specimenPhoto.json";

async function pick({ includeBase64 } = {}, deniedCode) {
  const outcome = await outcomeOf("photos", "Choose a photo", {
    pick: "Specimen document",
    deny: "Don’t allow",
    cancel: "Cancel",
  });

  if (outcome === "deny") {
    throw nativeError(deniedCode, "User did not grant permission.");
  }
  if (outcome === "cancel") {
    throw nativeError("E_PICKER_CANCELLED", "User cancelled image selection");
  }

  const { data, ...image } = specimen;
  return {
    ...image,
    path: "file:///app/files/Pictures/compressed.jpg",
    filename: "original.jpg",
    data: includeBase64 ? data : null,
  };
}

export const openPicker = (options) => pick(options, "E_NO_LIBRARY_PERMISSION");
export const openCamera = (options) => pick(options, "E_NO_CAMERA_PERMISSION");
export const clean = async () => {};
export const cleanSingle = async () => {};

export default { openPicker, openCamera, clean, cleanSingle };
