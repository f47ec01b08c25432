import { PERMISSION_GROUPS, STAFF_PERMISSIONS } from "../../rules/permissions.js";
import ActivityScreen from "../../screens/admin/ActivityScreen.js";
import AdminProjectScreen from "../../screens/admin/AdminProjectScreen.js";
import AdminProjectsScreen from "../../screens/admin/AdminProjectsScreen.js";
import AdminScreen from "../../screens/admin/AdminScreen.js";
import AssignmentsScreen from "../../screens/admin/AssignmentsScreen.js";
import DepartmentsScreen from "../../screens/admin/DepartmentsScreen.js";
import InvitationsScreen from "../../screens/admin/InvitationsScreen.js";
import PositionsScreen from "../../screens/admin/PositionsScreen.js";
import ProjectFormScreen from "../../screens/admin/ProjectFormScreen.js";
import RoleFormScreen from "../../screens/admin/RoleFormScreen.js";
import RolesScreen from "../../screens/admin/RolesScreen.js";
import TransferScreen from "../../screens/admin/TransferScreen.js";
import UnitFormScreen from "../../screens/admin/UnitFormScreen.js";
import UnitScreen from "../../screens/admin/UnitScreen.js";
import UnitsScreen from "../../screens/admin/UnitsScreen.js";
import UserFormScreen from "../../screens/admin/UserFormScreen.js";
import UserScreen from "../../screens/admin/UserScreen.js";
import UsersScreen from "../../screens/admin/UsersScreen.js";

export default [
  {
    name: "Admin",
    path: "/admin",
    getComponent: () => AdminScreen,
    permission: PERMISSION_GROUPS.admin.filter((permission) => permission !== "reach.all"),
    menu: { section: "work", order: 800, icon: "settings-outline", labelKey: "admin.title" },
  },
  {
    name: "Users",
    path: "/admin/users",
    getComponent: () => UsersScreen,
    permission: "admin.users",
    menu: {
      section: "admin",
      group: "people",
      order: 200,
      icon: "people-outline",
      labelKey: "users.title",
      hintKey: "users.menuHint",
    },
  },
  {
    name: "NewUser",
    path: "/admin/users/new",
    getComponent: () => UserFormScreen,
    permission: "admin.users",
  },
  {
    name: "User",
    path: "/admin/users/:userId",
    getComponent: () => UserScreen,
    permission: "admin.users",
  },
  {
    name: "UserEdit",
    path: "/admin/users/:userId/edit",
    getComponent: () => UserFormScreen,
    permission: "admin.users",
  },
  {
    name: "WorkloadTransfer",
    path: "/admin/users/:userId/transfer",
    getComponent: () => TransferScreen,
    permission: "admin.assignments",
  },
  {
    name: "AdminProjects",
    path: "/admin/projects",
    getComponent: () => AdminProjectsScreen,
    permission: "admin.projects",
    menu: {
      section: "admin",
      group: "projects",
      order: 300,
      icon: "business-outline",
      labelKey: "adminProjects.title",
      hintKey: "adminProjects.menuHint",
    },
  },
  {
    name: "NewProject",
    path: "/admin/projects/new",
    getComponent: () => ProjectFormScreen,
    permission: "admin.projects",
  },
  {
    name: "AdminProject",
    path: "/admin/projects/:projectId",
    getComponent: () => AdminProjectScreen,
    permission: "admin.projects",
  },
  {
    name: "ProjectEdit",
    path: "/admin/projects/:projectId/edit",
    getComponent: () => ProjectFormScreen,
    permission: "admin.projects",
  },
  {
    name: "NewUnit",
    path: "/admin/projects/:projectId/units/new",
    getComponent: () => UnitFormScreen,
    permission: "admin.projects",
  },
  {
    name: "UnitEdit",
    path: "/admin/units/:unitId",
    getComponent: () => UnitFormScreen,
    permission: "admin.projects",
  },
  {
    name: "Assignments",
    path: "/admin/assignments",
    getComponent: () => AssignmentsScreen,
    permission: "admin.assignments",
    menu: {
      section: "admin",
      group: "projects",
      order: 320,
      icon: "person-add-outline",
      labelKey: "assignments.title",
      hintKey: "assignments.menuHint",
    },
  },
  {
    name: "Invitations",
    path: "/admin/invitations",
    getComponent: () => InvitationsScreen,
    permission: "admin.users",
    menu: {
      section: "admin",
      group: "projects",
      order: 330,
      icon: "mail-outline",
      labelKey: "invitations.title",
      hintKey: "invitations.menuHint",
    },
  },
  {
    name: "Roles",
    path: "/admin/roles",
    getComponent: () => RolesScreen,
    permission: "admin.roles",
    menu: {
      section: "admin",
      group: "people",
      order: 210,
      icon: "lock-closed-outline",
      labelKey: "adminRoles.title",
      hintKey: "adminRoles.menuHint",
    },
  },
  {
    name: "NewRole",
    path: "/admin/roles/new",
    getComponent: () => RoleFormScreen,
    permission: "admin.roles",
  },
  {
    name: "Role",
    path: "/admin/roles/:roleId",
    getComponent: () => RoleFormScreen,
    permission: "admin.roles",
  },
  {
    name: "Departments",
    path: "/admin/departments",
    getComponent: () => DepartmentsScreen,
    permission: "admin.organization",
    menu: {
      section: "admin",
      group: "people",
      order: 220,
      icon: "git-network-outline",
      labelKey: "organization.departments",
      hintKey: "organization.departmentsHint",
    },
  },
  {
    name: "Positions",
    path: "/admin/positions",
    getComponent: () => PositionsScreen,
    permission: "admin.organization",
    menu: {
      section: "admin",
      group: "people",
      order: 230,
      icon: "id-card-outline",
      labelKey: "organization.positions",
      hintKey: "organization.positionsHint",
    },
  },
  {
    name: "Activity",
    path: "/admin/activity",
    getComponent: () => ActivityScreen,
    permission: "admin.activity",
    menu: {
      section: "admin",
      group: "oversight",
      order: 720,
      icon: "reader-outline",
      labelKey: "activity.title",
      hintKey: "activity.menuHint",
    },
  },
  {
    name: "Units",
    path: "/units",
    getComponent: () => UnitsScreen,
    permission: STAFF_PERMISSIONS,
    menu: { section: "work", order: 35, icon: "key-outline", labelKey: "projects.units" },
  },
  {
    name: "Unit",
    path: "/units/:unitId",
    getComponent: () => UnitScreen,
    permission: STAFF_PERMISSIONS,
  },
];
