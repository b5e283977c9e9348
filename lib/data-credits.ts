/** Publishers keep their own English names in every language. docs/data-credits.md has the details. */
export const DATA_CREDITS = [
  {
    subject: "places",
    publishers: [
      "Korea Tourism Organization (TourAPI; photos under KOGL Type 1 and Type 3)",
      "Seoul Metropolitan Government",
      "Busan Metropolitan City",
      "Public Data Portal (museums, traditional markets, tourist sites)",
      "Korea Culture Information Service Agency (filming locations)",
      "Sokcho Moa",
    ],
  },
  {
    subject: "transit",
    publishers: [
      "Ministry of Land, Infrastructure and Transport (TAGO)",
      "Korea National Railway, Korail and the Korea Transport Institute",
      "Seoul Metro and the transit corporations of Incheon, Busan and Daejeon",
      "Seoul, Busan, Gyeonggi, Gangneung, Sokcho and Yangyang (bus data)",
      "© OpenStreetMap contributors (ODbL; some Yangyang stop positions)",
    ],
  },
  {
    subject: "areas",
    publishers: [
      "This data is derived from administrative-dong boundaries released by Statistics Korea SGIS (https://sgis.kostat.go.kr) under KOGL Type 1, modified by vuski/admdongkor (https://github.com/vuski/admdongkor), distributed under CC BY 4.0.",
      "© OpenStreetMap contributors (ODbL; borders)",
    ],
  },
  {
    subject: "weather",
    publishers: ["WMO Climatological Standard Normals 1991–2020, distributed by NOAA NCEI"],
  },
  {
    subject: "design",
    publishers: ["Inter and Pretendard (SIL Open Font License)", "Lucide (ISC License)"],
  },
] as const;
