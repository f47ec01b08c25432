import { useState } from "react";
import { useProjects } from "../services/queries/projects.js";

let lastChosenProjectId;

/**
 * The state of a ProjectSwitcher, kept in the screen's `projectId` param: the projects `query`,
 * the current `project`, and `onChange`. It defaults to the project last chosen on any screen.
 */
export const useProjectSelection = ({ params, setParams }) => {
  const query = useProjects();
  // Read once, so that a choice on another screen does not change one that is already open.
  const [defaultId] = useState(lastChosenProjectId);
  const selectedId = params.projectId ?? defaultId;
  const project = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];

  const onChange = (projectId) => {
    lastChosenProjectId = projectId;
    setParams({ projectId });
  };
  return { query, project, onChange };
};
