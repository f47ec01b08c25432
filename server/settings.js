import path from "node:path";
import express from "express";
import addressparser from "nodemailer/lib/addressparser";
import { createEmailField } from "../rules/validation.js";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];
const DEFAULT_PORT = 3000;
const MAX_PORT = 65535;

const readRequired = (environment, name) => {
  if (!environment[name]) throw new Error(`${name} is required.`);
  return environment[name];
};

const readUrl = (environment, name, protocols) => {
  const url = URL.parse(readRequired(environment, name));
  if (!url?.hostname || !protocols.includes(url.protocol)) {
    throw new Error(`${name} must be a URL that starts with ${protocols.join("// or ")}//.`);
  }
  return url;
};

export const isLoopbackUrl = (url) => LOOPBACK_HOSTS.includes(new URL(url).hostname);

const readPublicUrl = (environment) => {
  const url = readUrl(environment, "PUBLIC_URL", ["https:", "http:"]);
  if (url.protocol !== "https:" && !isLoopbackUrl(url)) {
    throw new Error("PUBLIC_URL must use HTTPS unless its host is loopback.");
  }
  if (url.href !== `${url.origin}/`) throw new Error("PUBLIC_URL must have no path or query.");
  return url.origin;
};

const readMailFrom = (environment) => {
  const mailFrom = readRequired(environment, "MAIL_FROM");
  const [sender] = addressparser(mailFrom);
  if (!createEmailField().required().isValidSync(sender?.address)) {
    throw new Error('MAIL_FROM must be an address, such as "Lintel <homes@example.com>".');
  }
  return mailFrom;
};

const readPort = (environment) => {
  const port = Number(environment.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}.`);
  }
  return port;
};

const readTrustProxy = ({ TRUST_PROXY: value }) => {
  if (!value) return false;
  const trustProxy = /^\d+$/.test(value) ? Number(value) : value;
  try {
    express().set("trust proxy", trustProxy);
  } catch {
    throw new Error('TRUST_PROXY must be a proxy count, "loopback", or a list of addresses.');
  }
  return trustProxy;
};

/** The layout of a `DATA_DIR`. */
export const getDataPaths = (dataDirectory) => {
  const directory = path.resolve(dataDirectory || "data");
  return {
    directory,
    databaseFile: path.join(directory, "lintel.sqlite"),
    filesDirectory: path.join(directory, "files"),
  };
};

/** Throws an error that names the first missing or invalid variable. */
export const readSettings = (environment) => ({
  publicUrl: readPublicUrl(environment),
  smtpUrl: readUrl(environment, "SMTP_URL", ["smtp:", "smtps:"]).href,
  mailFrom: readMailFrom(environment),
  port: readPort(environment),
  host: environment.HOST || "127.0.0.1",
  dataDirectory: environment.DATA_DIR,
  trustProxy: readTrustProxy(environment),
});
