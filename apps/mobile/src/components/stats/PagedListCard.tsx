export { PagedListCard } from "../ui";
