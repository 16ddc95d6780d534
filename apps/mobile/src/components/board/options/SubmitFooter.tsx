export { SubmitFooter } from "../../ui";
