import Banner from "./Banner.js";

/** Renders nothing without a `message`. */
const ErrorBanner = ({ message }) => Boolean(message) && <Banner tone="danger" message={message} />;

export default ErrorBanner;
