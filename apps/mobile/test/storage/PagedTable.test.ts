import { PagedTable } from "@/storage/PagedTable";

import { createFakeStorage } from "../fakes/fakeStorage";

const ROWS = Array.from({ length: 120 }, (_, index) => ({ id: `row-${index}`, value: 0 }));

test("rows are read back in insertion order", () => {
  const storage = createFakeStorage();

  new PagedTable(storage, "rows/").put(ROWS);

  expect(new PagedTable(storage, "rows/").getAll()).toEqual(ROWS);
});

test("replacing a row writes one page", () => {
  const storage = createFakeStorage();
  const table = new PagedTable(storage, "rows/");
  table.put(ROWS);
  const set = jest.spyOn(storage, "set");

  table.put([{ id: "row-3", value: 1 }]);

  expect(set).toHaveBeenCalledTimes(1);
  expect(new PagedTable(storage, "rows/").get("row-3")).toEqual({ id: "row-3", value: 1 });
});

test("a new row given twice is stored once, as it was given last", () => {
  const table = new PagedTable(createFakeStorage(), "rows/");

  table.put([
    { id: "row", value: 1 },
    { id: "row", value: 2 },
  ]);

  expect(table.getAll()).toEqual([{ id: "row", value: 2 }]);
});

test("a failed write leaves the rows in memory unchanged", () => {
  const storage = createFakeStorage();
  const table = new PagedTable(storage, "rows/");
  storage.set = () => {
    throw new Error("Storage is full");
  };

  expect(() => table.put(ROWS)).toThrow("Storage is full");

  expect(table.getAll()).toEqual([]);
  expect(table.get("row-0")).toBeUndefined();
});
