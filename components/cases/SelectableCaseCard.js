import Icon from "../icons/Icon.js";
import CaseCard from "./CaseCard.js";

/** A CaseCard that acts as a checkbox. */
const SelectableCaseCard = (props) => (
  <CaseCard
    role="checkbox"
    aria-checked={props.isSelected}
    leading={<Icon name={props.isSelected ? "checkbox" : "square-outline"} />}
    {...props}
  />
);

export default SelectableCaseCard;
