import ScrollScreen from "../../components/layout/ScrollScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useProjectSelection } from "../../hooks/useProjectSelection.js";

/** Renders `children(projectSelection)`, a whole screen, once there is a project to show. */
const ProjectLoader = ({ title, params, setParams, children }) => {
  const selection = useProjectSelection({ params, setParams });
  if (selection.project) return children(selection);
  return (
    <ScrollScreen title={title} query={selection.query}>
      {() => <NoProjects />}
    </ScrollScreen>
  );
};

export default ProjectLoader;
