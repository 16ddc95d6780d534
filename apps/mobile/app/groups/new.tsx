import { deferScreen } from "../../src/components/deferScreen";

export default deferScreen("NewGroupScreen");
