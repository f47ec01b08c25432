import { buildSortKey } from "../../rules/text.js";

const sortByName = (rows) =>
  rows.toSorted((first, second) =>
    buildSortKey(first.name).localeCompare(buildSortKey(second.name)),
  );

export const listDepartments = (db) => sortByName(db.getRows("SELECT * FROM departments"));

export const findDepartment = (db, id) =>
  db.getRow("SELECT * FROM departments WHERE id = @id", { id });

export const upsertDepartment = (db, department) =>
  db.run(
    `INSERT INTO departments (id, name) VALUES (@id, @name)
     ON CONFLICT (id) DO UPDATE SET name = @name`,
    department,
  );

export const isDepartmentInUse = (db, id) =>
  db.getValue(
    `SELECT EXISTS (SELECT 1 FROM positions WHERE departmentId = @id)
       OR EXISTS (SELECT 1 FROM users WHERE departmentId = @id)`,
    { id },
  ) === 1;

export const deleteDepartment = (db, id) =>
  db.run("DELETE FROM departments WHERE id = @id", { id });

export const listPositions = (db, departmentId = null) =>
  sortByName(
    db.getRows(
      "SELECT * FROM positions WHERE @departmentId IS NULL OR departmentId = @departmentId",
      { departmentId },
    ),
  );

export const findPosition = (db, id) => db.getRow("SELECT * FROM positions WHERE id = @id", { id });

/** The holders of a position follow it to another department. */
export const upsertPosition = (db, position) => {
  db.run(
    `INSERT INTO positions (id, name, departmentId) VALUES (@id, @name, @departmentId)
     ON CONFLICT (id) DO UPDATE SET name = @name, departmentId = @departmentId`,
    position,
  );
  db.run("UPDATE users SET departmentId = @departmentId WHERE positionId = @id", position);
};

export const isPositionInUse = (db, id) =>
  db.getValue("SELECT 1 FROM users WHERE positionId = @id LIMIT 1", { id }) === 1;

export const deletePosition = (db, id) => db.run("DELETE FROM positions WHERE id = @id", { id });
