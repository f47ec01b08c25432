// UUIDv7 is time-ordered, which keeps index inserts at the end of the B-tree.
export { v7 as createId } from "uuid";
