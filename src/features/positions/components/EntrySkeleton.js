import { Row, Skeleton } from "../../../shared/components";
import { Entry } from "./Entry";

export const EntrySkeleton = ({ count = 1 }) =>
  Array.from({ length: count }, (_, index) => (
    <Entry key={index}>
      <Row spread>
        <Skeleton width={140} height={18} />
        <Skeleton width={72} height={18} />
      </Row>
      <Skeleton width={104} height={18} />
      <Row spread>
        <Skeleton width="26%" height={32} />
        <Skeleton width="26%" height={32} />
        <Skeleton width="26%" height={32} />
      </Row>
    </Entry>
  ));
