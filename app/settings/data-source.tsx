export { DataSourceScreen as default } from "@/components/settings/data-source-screen";
