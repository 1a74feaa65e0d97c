import { usePagedList } from "./use-list";
import { useApi } from "./use-signed-in";

export const usePayslips = () => usePagedList(["payslips"], useApi().listPayslips);
