import BarChart from "../../components/charts/BarChart.js";
import ExpandableRows from "./ExpandableRows.js";
import ReportCard from "./ReportCard.js";

const BarCard = ({ title, rows }) => (
  <ReportCard title={title} isEmpty={rows.every((row) => row.value === 0)}>
    <ExpandableRows rows={rows} collapsedCount={6}>
      {(visibleRows) => <BarChart rows={visibleRows} />}
    </ExpandableRows>
  </ReportCard>
);

export default BarCard;
