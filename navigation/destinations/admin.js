import { PERMISSION_GROUPS } from "../../rules/permissions.js";
import AdminProjectScreen from "../../screens/admin/AdminProjectScreen.js";
import AdminProjectsScreen from "../../screens/admin/AdminProjectsScreen.js";
import AdminScreen from "../../screens/admin/AdminScreen.js";
import ProjectFormScreen from "../../screens/admin/ProjectFormScreen.js";
import UnitFormScreen from "../../screens/admin/UnitFormScreen.js";
import UserFormScreen from "../../screens/admin/UserFormScreen.js";
import UsersScreen from "../../screens/admin/UsersScreen.js";

export default [
  {
    name: "Admin",
    path: "/admin",
    component: AdminScreen,
    permission: PERMISSION_GROUPS.admin.filter((permission) => permission !== "reach.all"),
    menu: { section: "work", order: 800, icon: "settings-outline", labelKey: "admin.title" },
  },
  {
    name: "Users",
    path: "/admin/users",
    component: UsersScreen,
    permission: "admin.users",
    menu: {
      section: "admin",
      order: 200,
      icon: "people-outline",
      labelKey: "users.title",
      hintKey: "users.menuHint",
    },
  },
  {
    name: "NewUser",
    path: "/admin/users/new",
    component: UserFormScreen,
    permission: "admin.users",
  },
  {
    name: "User",
    path: "/admin/users/:userId",
    component: UserFormScreen,
    permission: "admin.users",
  },
  {
    name: "AdminProjects",
    path: "/admin/projects",
    component: AdminProjectsScreen,
    permission: "admin.projects",
    menu: {
      section: "admin",
      order: 210,
      icon: "business-outline",
      labelKey: "adminProjects.title",
      hintKey: "adminProjects.menuHint",
    },
  },
  {
    name: "NewProject",
    path: "/admin/projects/new",
    component: ProjectFormScreen,
    permission: "admin.projects",
  },
  {
    name: "AdminProject",
    path: "/admin/projects/:projectId",
    component: AdminProjectScreen,
    permission: "admin.projects",
  },
  {
    name: "ProjectEdit",
    path: "/admin/projects/:projectId/edit",
    component: ProjectFormScreen,
    permission: "admin.projects",
  },
  {
    name: "NewUnit",
    path: "/admin/projects/:projectId/units/new",
    component: UnitFormScreen,
    permission: "admin.projects",
  },
  {
    name: "UnitEdit",
    path: "/admin/units/:unitId",
    component: UnitFormScreen,
    permission: "admin.projects",
  },
];
