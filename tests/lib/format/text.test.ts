import {
  formatFileSize,
  formatNumberRanges,
  formatPhone,
  getFirstName,
  getInitials,
} from "@/lib/format/text";

test.each([
  ["+918123456789", "+91 81234 56789"],
  ["+447700900123", "+447700900123"],
])("formatPhone(%s) is %s", (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  [1, "1 KB"],
  [307_200, "300 KB"],
  [10_485_760, "10 MB"],
  [10_485_761, "10.1 MB"],
])("formatFileSize(%i) is %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ["Sunita Verma", "Sunita"],
  ["K. Ramesh", "Ramesh"],
  ["Dr Meera Nair", "Meera"],
  ["Om", "Om"],
])("getFirstName(%s) is %s", (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  ["sunita devi verma", "SD"],
  ["Ramesh", "R"],
  ["सुनीता वर्मा", "सव"],
])("getInitials(%s) is %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("formatNumberRanges joins consecutive numbers", () => {
  expect(formatNumberRanges([2, 3, 4, 9, 11, 12])).toEqual(["2–4", "9", "11–12"]);
});
