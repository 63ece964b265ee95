import { photoProblem } from "@tare/rules";
import i18next from "i18next";
import ImagePicker from "react-native-image-crop-picker";

import { reportError } from "../../../services";

// Small print stays readable, and three photos are a short upload.
const LONGEST_SIDE_PX = 1600;

const OPTIONS = {
  mediaType: "photo",
  includeBase64: true,
  forceJpg: true,
  compressImageMaxWidth: LONGEST_SIDE_PX,
  compressImageMaxHeight: LONGEST_SIDE_PX,
  compressImageQuality: 0.7,
};

const OBSTACLES = {
  E_NO_CAMERA_PERMISSION: "cameraDenied",
  E_NO_LIBRARY_PERMISSION: "galleryDenied",
  E_CAMERA_IS_NOT_AVAILABLE: "noCamera",
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: "noCamera",
};

const open = (source, kind) =>
  source === "camera"
    ? ImagePicker.openCamera({ ...OPTIONS, useFrontCamera: kind === "selfie" })
    : ImagePicker.openPicker(OPTIONS);

/**
 * The picker leaves each photo on the disk. On Android, `clean` misses both the compressed copy at `path` and the
 * full-size one, which lies beside it (from the camera) or in the app's external cache (from the gallery).
 */
async function deleteCopies({ path, filename }) {
  const folder = path.slice(0, path.lastIndexOf("/"));
  const copies = [
    path,
    `${folder}/${filename}`,
    `${folder}/../../cache/temp/${filename}`,
  ];

  // A copy that was never made is reported as a failure.
  await Promise.allSettled([
    ...copies.map((copy) => ImagePicker.cleanSingle(copy)),
    ImagePicker.clean(),
  ]);
}

/** Gives `{ photo }` in base64, `{ problem }` as a sentence, or neither if the user backed out. */
export async function pickPhoto(source, kind) {
  try {
    const { data: photo, ...file } = await open(source, kind);
    await deleteCopies(file);

    const problem = photoProblem(photo);

    return problem ? { problem: problem.reason } : { photo };
  } catch (error) {
    if (error.code === "E_PICKER_CANCELLED") return {};

    const obstacle = OBSTACLES[error.code];
    if (!obstacle) reportError(error);

    return {
      problem: i18next.t(`account:photos.problems.${obstacle ?? "failed"}`),
    };
  }
}
