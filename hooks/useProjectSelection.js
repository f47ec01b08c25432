import { useProjects } from "../services/queries/projects.js";

/**
 * The state of a ProjectSwitcher, kept in the screen's `projectId` param: the projects `query`,
 * the current `project`, and `onChange`.
 */
export const useProjectSelection = ({ params, setParams }) => {
  const query = useProjects();
  const project = query.data?.find(({ id }) => id === params.projectId) ?? query.data?.[0];
  return { query, project, onChange: (projectId) => setParams({ projectId }) };
};
