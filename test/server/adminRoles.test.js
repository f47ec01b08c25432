import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { summarizeError } from "../support/admin.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

describe("roles", () => {
  test("acceptance check 12: deleting a role that has users is refused", async (t) => {
    const { server, admin } = await startScenario(t);
    const { roleId } = await server.createUser(["case.manage"]);
    assert.deepEqual(summarizeError(await admin.delete(`/admin/roles/${roleId}`)), [
      409,
      "role_in_use",
    ]);
  });

  test("a deactivated holder keeps a role in use", async (t) => {
    const { server, admin } = await startScenario(t);
    const holder = await server.createUser(["case.manage"]);
    await admin.patchBody(`/admin/users/${holder.id}`, { active: false });
    assert.equal((await admin.delete(`/admin/roles/${holder.roleId}`)).status, 409);
  });

  test("an unused role is deleted", async (t) => {
    const { admin } = await startScenario(t);
    const role = await admin.postBody("/admin/roles", { name: "Auditor", permissions: [] });
    assert.equal((await admin.delete(`/admin/roles/${role.id}`)).status, 204);
    assert.equal((await admin.getItems("/admin/roles")).length, 4);
  });

  test("an unused system role cannot be deleted", async (t) => {
    const { admin, manager, client } = await startScenario(t);
    await admin.patchBody(`/admin/users/${manager.id}`, { roleId: client.roleId });
    assert.deepEqual(summarizeError(await admin.delete(`/admin/roles/${manager.roleId}`)), [
      409,
      "system_role",
    ]);
  });

  test("the Administrator role keeps every permission", async (t) => {
    const { admin } = await startScenario(t);
    const response = await admin.patch(`/admin/roles/${admin.roleId}`, {
      permissions: ["admin.roles"],
    });
    assert.deepEqual(summarizeError(response), [409, "administrator_role"]);
  });

  test("a name that differs only in case or diacritics is refused", async (t) => {
    const { admin } = await startScenario(t);
    await admin.postBody("/admin/roles", { name: "Técnico", permissions: [] });
    const response = await admin.post("/admin/roles", { name: "TECNICO", permissions: [] });
    assert.deepEqual(summarizeError(response), [409, "name_taken"]);
  });

  test("an unknown permission is refused", async (t) => {
    const { admin } = await startScenario(t);
    assert.equal(
      (await admin.post("/admin/roles", { name: "Root", permissions: ["root"] })).status,
      422,
    );
  });

  test("a changed permission applies to the next request and to open sockets", async (t) => {
    const { server, admin, client } = await startScenario(t);
    const probe = await openSocketProbe(server, client);
    await admin.patchBody(`/admin/roles/${client.roleId}`, { permissions: ["project.view"] });
    assert.equal((await client.get("/cases")).status, 403);
    assert.equal((await probe.listEvents("access.changed")).length, 1);
  });

  test("a custom role that gains case.manage receives its clients' cases", async (t) => {
    const { server, admin, neighbor, neighborUnit } = await startScenario(t);
    const agent = await server.createUser([]);
    await admin.patchBody(`/admin/roles/${agent.roleId}`, { permissions: ["case.manage"] });
    await admin.postBody("/admin/assignments", { clientIds: [neighbor.id], repUserId: agent.id });
    await neighbor.postBody("/cases", buildCaseInput(neighborUnit));
    assert.equal((await agent.getItems("/cases"))[0].assigneeId, agent.id);
  });
});

describe("departments and positions", () => {
  const startWithPosition = async (t) => {
    const { admin, manager } = await startScenario(t);
    const department = await admin.postBody("/admin/departments", { name: "Construction" });
    const otherDepartment = await admin.postBody("/admin/departments", { name: "Sales" });
    const position = await admin.postBody("/admin/positions", {
      name: "Director",
      departmentId: department.id,
    });
    return {
      admin,
      department,
      otherDepartment,
      position,
      userPath: `/admin/users/${manager.id}`,
      positionPath: `/admin/positions/${position.id}`,
    };
  };

  test("a position alone sets the user's department", async (t) => {
    const { admin, position, userPath } = await startWithPosition(t);
    const user = await admin.patchBody(userPath, { positionId: position.id });
    assert.equal(user.departmentName, "Construction");
  });

  test("a position of another department is refused", async (t) => {
    const { admin, position, otherDepartment, userPath } = await startWithPosition(t);
    const { body } = await admin.patch(userPath, {
      departmentId: otherDepartment.id,
      positionId: position.id,
    });
    assert.deepEqual(Object.keys(body.fields), ["positionId"]);
  });

  for (const field of ["departmentId", "positionId", "roleId"]) {
    test(`an unknown ${field} is a field error`, async (t) => {
      const { admin, userPath } = await startWithPosition(t);
      const { status, body } = await admin.patch(userPath, { [field]: randomUUID() });
      assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
    });
  }

  test("a department with a position cannot be deleted", async (t) => {
    const { admin, department } = await startWithPosition(t);
    assert.deepEqual(summarizeError(await admin.delete(`/admin/departments/${department.id}`)), [
      409,
      "department_in_use",
    ]);
  });

  test("a department with a member cannot be deleted", async (t) => {
    const { admin, otherDepartment, userPath } = await startWithPosition(t);
    await admin.patchBody(userPath, { departmentId: otherDepartment.id });
    assert.equal((await admin.delete(`/admin/departments/${otherDepartment.id}`)).status, 409);
  });

  test("a position with a holder cannot be deleted", async (t) => {
    const { admin, position, positionPath, userPath } = await startWithPosition(t);
    await admin.patchBody(userPath, { positionId: position.id });
    assert.deepEqual(summarizeError(await admin.delete(positionPath)), [409, "position_in_use"]);
  });

  test("a department is deleted after its last position", async (t) => {
    const { admin, department, otherDepartment, positionPath } = await startWithPosition(t);
    await admin.delete(positionPath);
    await admin.delete(`/admin/departments/${department.id}`);
    assert.deepEqual(await admin.getItems("/admin/departments"), [otherDepartment]);
  });

  test("a position's name is unique only within its department", async (t) => {
    const { admin, department, otherDepartment } = await startWithPosition(t);
    const createDirector = ({ id }) =>
      admin.post("/admin/positions", { name: "director", departmentId: id });
    assert.equal((await createDirector(department)).status, 409);
    assert.equal((await createDirector(otherDepartment)).status, 201);
  });

  test("holders follow a position to another department", async (t) => {
    const { admin, position, otherDepartment, positionPath, userPath } = await startWithPosition(t);
    await admin.patchBody(userPath, { positionId: position.id });
    await admin.patchBody(positionPath, { departmentId: otherDepartment.id });
    assert.equal((await admin.getBody(userPath)).departmentName, "Sales");
  });
});
