export interface ServiceAddress {
  /** The interface to listen on. */
  host: string;
  port: number;
  /** The origin that browsers and phones use to reach the service. */
  url: string;
}
