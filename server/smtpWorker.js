// The entry of the mail thread. It is JavaScript, because Node 20 cannot start a thread from TypeScript.
import nodemailer from 'nodemailer';
import { workerData } from 'piscina';

const transport = nodemailer.createTransport(workerData.smtpUrl);

/** @param {import('nodemailer').SendMailOptions} message */
export default async function sendMessage(message) {
  await transport.sendMail(message);
}
