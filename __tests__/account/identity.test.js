import { fireEvent, screen } from "@testing-library/react-native";
import { MAX_PHOTO_BYTES } from "@tare/rules";
import ImagePicker from "react-native-image-crop-picker";

import { phone } from "../../dev/app/phone";
import specimen from "../../dev/app/standIns/specimenPhoto.json";
import { USERS } from "../../dev/fake-server/fixtures/account";
import { readBirthDate } from "../../src/features/account/helpers/identityForm";
import { pickPhoto } from "../../src/features/account/helpers/pickPhoto";
import { ROUTES } from "../../src/routes";
import { tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { findStart, openAccountScreen } from "./steps";

const server = withFakeServer();

const NOT_A_DATE = "Enter a real day, month and year, such as 31/12/1990.";

async function addPhoto(name) {
  await tap(`Add photo: ${name}`);
  await screen.findByRole("heading", { name });
  await tap("Choose from gallery");
  await screen.findByLabelText(`Replace photo: ${name}`);
}

async function fillInPassport() {
  await openAccountScreen(ROUTES.IDENTITY_FORM);
  await type("Legal name", "  Ana   Costa ");
  await type("Day of birth", "3");
  await type("Month of birth", "4");
  await type("Year of birth", "1990");
  await addPhoto("Photo page");
  await addPhoto("Selfie");
}

test.each([
  ["29", "2", "2000", undefined],
  ["29", "2", "2001", NOT_A_DATE],
  ["12", "31", "1990", NOT_A_DATE],
  ["3", "4", "90", NOT_A_DATE],
  ["", "", "", NOT_A_DATE],
  [
    "1",
    "1",
    String(new Date().getFullYear() - 10),
    "You must be at least 18 years old.",
  ],
])(
  "a birth date of %s / %s / %s has the problem: %s",
  (day, month, year, problem) => {
    expect(readBirthDate({ day, month, year }).problem).toBe(problem);
  },
);

test("the form sends a tidy name, the day before the month, and both photos", async () => {
  await fillInPassport();
  expect(screen.getByText("Born on 3 Apr 1990")).toBeOnTheScreen();

  await tap("Send for review");
  await findStart();

  expect(server.callsTo("POST /kyc").map(({ body }) => body)).toEqual([
    {
      legalName: "Ana Costa",
      dateOfBirth: "1990-04-03",
      documentType: "passport",
      photos: { front: specimen.data, selfie: specimen.data },
    },
  ]);
});

test("an ID card is not sent without its back side", async () => {
  await fillInPassport();

  await tap("Document, Passport");
  fireEvent.press(await screen.findByRole("radio", { name: "ID card" }));
  await tap("Send for review");

  expect(await screen.findAllByText("Add this photo.")).toHaveLength(1);
  expect(server.callsTo("POST /kyc")).toEqual([]);
});

test("what was typed and photographed is still there after leaving", async () => {
  await fillInPassport();

  await tap("Back");
  await tap("Open");

  expect(await screen.findByLabelText("Year of birth")).toHaveDisplayValue(
    "1990",
  );
  expect(screen.getByLabelText("Replace photo: Selfie")).toBeOnTheScreen();
});

test("a lost reply ends as a success, with no second upload", async () => {
  await fillInPassport();
  server.loseReply("POST /kyc");
  await tap("Send for review");

  expect(await findStart()).toBeOnTheScreen();
  expect(server.callsTo("POST /kyc")).toHaveLength(1);
});

test("a birth date may be typed in Arabic digits", async () => {
  await openAccountScreen(ROUTES.IDENTITY_FORM);
  await type("Day of birth", "٣");
  await type("Month of birth", "٤");
  await type("Year of birth", "١٩٩٠");

  expect(screen.getByText("Born on 3 Apr 1990")).toBeOnTheScreen();
});

test("a name corrected after a failed upload is the one that is sent", async () => {
  await fillInPassport();
  server.loseRequest("POST /kyc");
  await tap("Send for review");
  await screen.findByText("Retry");

  server.restore("POST /kyc");
  await type("Legal name", "Ana Maria Costa");
  expect(screen.queryByText("Retry")).toBeNull();
  await tap("Send for review");
  await findStart();

  expect(server.callsTo("POST /kyc").at(-1).body.legalName).toBe(
    "Ana Maria Costa",
  );
});

test("a denied camera says so, and the gallery still works", async () => {
  await openAccountScreen(ROUTES.IDENTITY_FORM);
  phone.photos = "deny";
  await tap("Add photo: Selfie");
  await tap("Take a photo");
  await screen.findByText(/^Tare isn’t allowed to use the camera/);

  phone.photos = "pick";
  await tap("Choose from gallery");

  expect(
    await screen.findByLabelText("Replace photo: Selfie"),
  ).toBeOnTheScreen();
});

test("backing out of the picker is no error", async () => {
  phone.photos = "cancel";

  expect(await pickPhoto("gallery", "front")).toEqual({});
});

test("a photo that is still too large after compression is refused", async () => {
  const data = "/9j/".padEnd(2 * MAX_PHOTO_BYTES, "A");
  jest
    .spyOn(ImagePicker, "openPicker")
    .mockResolvedValueOnce({ data, path: "file:///large.jpg" });

  expect(await pickPhoto("gallery", "front")).toEqual({
    problem: "A photo can be at most 4 MB.",
  });
});

test("no copy of a document photo is left on the disk", async () => {
  const deleteFile = jest.spyOn(ImagePicker, "cleanSingle");

  expect(await pickPhoto("camera", "front")).toEqual({ photo: specimen.data });
  expect(deleteFile.mock.calls.flat()).toEqual([
    "file:///app/files/Pictures/compressed.jpg",
    "file:///app/files/Pictures/original.jpg",
    "file:///app/files/Pictures/../../cache/temp/original.jpg",
  ]);
});

test("a review promises no deposits where they need a verified identity", async () => {
  server.rewriteAnswers((answer) =>
    answer.id === USERS[0].id
      ? { ...answer, kycStatus: "pending", identityNeededFor: ["deposits"] }
      : answer,
  );
  await openAccountScreen(ROUTES.IDENTITY);

  expect(
    await screen.findByText(/^You can deposit once your identity is verified/),
  ).toBeOnTheScreen();
});
